import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { postDraftSchema } from '@fifthset/domain';
import { Field, Input, Screen, SubmitButton } from '../../components/ui';
import { useServices } from '../../context/services';
import { usePublish } from '../../hooks/feed/usePublish';
import { useTeamConversation } from '../../hooks/feed/useTeamConversation';
import { useAppForm } from '../../hooks/useAppForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../types/routes';
import { PhotoInput } from './PhotoInput';

export function NewPostScreen({ navigation, route }: ScreenProps<'NewPost'>): ReactNode {
  const { t } = useTranslation('feed');
  const { teamId } = route.params;
  const { media } = useServices();
  const team = useTeamConversation(teamId);
  const publish = usePublish(teamId);

  const form = useAppForm(postDraftSchema, { text: '', photo: null }, async (draft) => {
    await publish.post(draft);
    navigation.popTo('Feed', { teamId });
  });
  useDiscardGuard(form);

  return (
    <Screen
      title={t('post.new')}
      subtitle={team.data?.title}
      footer={<SubmitButton form={form} label={t('post.publish')} />}
    >
      <Field form={form} name="text" as={Input} multiline label={t('post.text')} style={styles.text} />
      {media && <Field form={form} name="photo" as={PhotoInput} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 160 } });
