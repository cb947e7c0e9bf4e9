import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { colors, corners, shadows, spacing } from '../../constants/theme';
import type { Message, Question } from '../../types/feedback';
import { Button } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  content: Message | Question;
  onAnswer: (confirmed: boolean) => void;
}

export function Dialog({ content, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const question = 'confirm' in content ? content : null;
  useEffect(() => Keyboard.dismiss(), []);

  const dialog = (
    <View accessibilityViewIsModal style={styles.scrim}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <Stack gap="sm">
          <Text role="heading" aria-level={2} variant="heading">
            {content.title}
          </Text>
          {!!content.message && <Text ink="secondary">{content.message}</Text>}
        </Stack>
        <Stack gap="sm">
          {question && (
            <Button
              label={question.confirm}
              variant={question.destructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
          )}
          <Button
            label={question ? (question.cancel ?? t('cancel')) : t('ok')}
            variant="secondary"
            onPress={() => onAnswer(false)}
          />
        </Stack>
      </ScrollView>
    </View>
  );

  // iOS presents one modal at a time, and a dialog must be able to open over a sheet.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{dialog}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={content.title}
      onRequestClose={() => onAnswer(false)}
    >
      {dialog}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    borderRadius: corners.large,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.xl, padding: spacing.xl },
});
