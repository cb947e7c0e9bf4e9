import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { CODE_LENGTH, readInviteCode, Refusal } from '@fifthset/domain';
import { InvitePreviewCard } from '../../components/teams/InvitePreviewCard';
import { Button, Input, ListRow, Notice, RowGroup, Screen, Section, type ButtonProps } from '../../components/ui';
import { sizes, spacing, typography } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useIsMinor } from '../../hooks/account/useIsMinor';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCallQuery } from '../../hooks/useCallQuery';
import type { ScreenProps } from '../../types/routes';
import { describeError } from '../../utils/errors';

const SHARED = [
  ['training', 'barbell-outline'],
  ['wellness', 'heart-outline'],
  ['attendance', 'calendar-outline'],
] as const;

function JoinForm({ linkedCode = '' }: { linkedCode?: string }): ReactNode {
  const { t } = useTranslation('teams');
  const { call } = useServices();
  const navigation = useAppNavigation();
  const minor = useIsMinor();
  const [{ typed, asked }, setEntry] = useState({ typed: linkedCode, asked: linkedCode !== '' });

  const code = asked ? readInviteCode(typed) : null;
  const { data: preview, error, retry } = useCallQuery('previewInvite', code === null ? null : { code });
  const problem = asked && code === null ? new Refusal('codeNotValid') : error;
  const standing = preview?.status === 'removed' ? null : preview?.status;

  const join = useAction(async () => {
    const { teamId, status } = await call('joinTeam', { code: typed });
    if (status === 'active') navigation.replace('Team', { teamId });
    else navigation.popTo('Tabs', { screen: 'Teams' });
  });

  function find(): void {
    Keyboard.dismiss();
    if (error) retry();
    setEntry({ typed, asked: true });
  }

  const action: ButtonProps = preview
    ? { label: t(standing ? 'join.continue' : minor ? 'join.ask' : 'join.confirm'), busy: join.busy, onPress: join.run }
    : { label: t('join.find'), busy: asked && !problem, onPress: find };

  return (
    <Screen title={t('join.title')} footer={<Button size="large" {...action} />}>
      <Input
        label={t('invite.code')}
        hint={preview ? undefined : t('join.hint', { length: CODE_LENGTH })}
        error={problem ? describeError(problem) : undefined}
        value={typed}
        onChange={(text) => setEntry({ typed: readInviteCode(text) ?? text, asked: false })}
        onSubmitEditing={find}
        autoFocus={!linkedCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        style={styles.code}
      />
      {preview && <InvitePreviewCard preview={preview} />}
      {standing && <Notice tone="info" text={t(`join.already.${standing}`)} />}
      {preview && !standing && (
        <>
          {minor && <Notice tone="info" text={t('join.needsGuardian')} />}
          <Section title={t('join.shared.title')}>
            <RowGroup>
              {SHARED.map(([kind, icon]) => (
                <ListRow key={kind} icon={icon} {...t(`join.shared.${kind}`, { returnObjects: true })} />
              ))}
            </RowGroup>
          </Section>
        </>
      )}
    </Screen>
  );
}

export function JoinScreen({ route: { params } }: ScreenProps<'Join'>): ReactNode {
  // A second link, opened while this screen shows, starts the form afresh.
  return <JoinForm key={params?.code} linkedCode={params?.code} />;
}

const styles = StyleSheet.create({
  code: {
    minHeight: sizes.large,
    fontSize: typography.figure.fontSize,
    fontWeight: typography.figure.fontWeight,
    letterSpacing: spacing.xs,
    textAlign: 'center',
  },
});
