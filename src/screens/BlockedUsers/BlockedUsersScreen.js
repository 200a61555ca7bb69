import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { PageTitle } from '../../components/PageTitle';
import { RunnerAvatar } from '../../components/runner/RunnerAvatar';
import { Screen } from '../../components/Screen';
import { showErrorToast, showToast } from '../../components/toast';
import { TopBar } from '../../components/TopBar';
import { useBlockPagesInfiniteQuery, useUnblockRunnerMutation } from '../../data/api/friends';
import { formatRunnerName } from '../../format/community';
import { formatDate } from '../../format/time';
import { createThemedStyles, useTheme } from '../../theme';

function BlockRow({ block }) {
  const { t } = useTranslation('community');
  const { isLargeText, isNarrow } = useTheme();
  const styles = useStyles();
  const [unblockRunner, { isLoading }] = useUnblockRunnerMutation();
  const name = formatRunnerName(block.runner);

  async function handleUnblock() {
    const { error } = await unblockRunner({ blockId: block.id });
    if (error) {
      showErrorToast(error);
    } else {
      showToast(t('block.unblocked'));
    }
  }

  const button = (
    <Button
      isSmall
      variant="tinted"
      title={t('block.unblock')}
      aria-label={t('block.unblockLabel', { name })}
      isLoading={isLoading}
      onPress={handleUnblock}
      style={isLargeText ? styles.stackedButton : undefined}
    />
  );
  return (
    <Card isList>
      <ListRow
        title={name}
        subtitle={t('block.since', { date: formatDate(block.createdAt, 'full') })}
        leading={isLargeText || isNarrow ? null : <RunnerAvatar runner={block.runner} />}
        trailing={isLargeText ? null : button}
      />
      {isLargeText ? button : null}
    </Card>
  );
}

export function BlockedUsersScreen() {
  const { t } = useTranslation('community');
  const blockQuery = useBlockPagesInfiniteQuery();
  return (
    <Screen isScrollable={false} header={<TopBar />}>
      <PagedList
        query={blockQuery}
        renderItem={({ item }) => <BlockRow block={item} />}
        header={<PageTitle title={t('block.listTitle')} subtitle={t('block.listSubtitle')} />}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t('block.emptyTitle')}
            message={t('block.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  stackedButton: { marginBottom: spacing.md },
}));
