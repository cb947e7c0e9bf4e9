import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasExpired, localDay, MINUTE_MS, type Team } from '@fifthset/domain';
import { Button, Card, IconButton, RecordView, Row, Stack, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useInvite } from '../../hooks/teams/useInvite';
import { useNow } from '../../hooks/useNow';
import { formatDay } from '../../utils/dates';

export function InviteCard({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation('teams');
  const { invite, copyCode, shareLink, regenerate } = useInvite(team);
  const now = useNow(MINUTE_MS);
  const expired = !!invite.data && hasExpired(invite.data, now);

  return (
    <RecordView query={invite} skeleton={[165]} compact>
      {({ code, expiresAt }) => (
        <Card>
          <Row>
            <Stack gap="none" grow>
              <Text variant="label" ink="secondary">
                {t('invite.code')}
              </Text>
              <Text variant="display" ink={expired ? 'secondary' : 'main'} selectable style={styles.code}>
                {code}
              </Text>
              <Text variant="small" ink={expired ? 'danger' : 'secondary'}>
                {t(expired ? 'invite.expired' : 'invite.validUntil', {
                  day: formatDay(localDay(expiresAt), 'dayMonth'),
                })}
              </Text>
            </Stack>
            {!expired && (
              <IconButton
                variant="raised"
                icon="copy-outline"
                label={t('invite.copy')}
                onPress={() => copyCode(code)}
              />
            )}
          </Row>
          <Row>
            {!expired && (
              <Button
                flex={1}
                size="small"
                icon="share-outline"
                label={t('invite.share')}
                onPress={() => shareLink(code)}
              />
            )}
            <Button
              flex={1}
              size="small"
              variant={expired ? 'primary' : 'secondary'}
              icon="refresh"
              label={t('invite.regenerate')}
              busy={regenerate.busy}
              onPress={() => regenerate.run({ expired })}
            />
          </Row>
        </Card>
      )}
    </RecordView>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: spacing.xxs } });
