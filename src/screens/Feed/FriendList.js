import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { FriendActions } from '../../components/runner/FriendActions';
import { RunnerLink } from '../../components/runner/RunnerLink';
import { SectionHeader } from '../../components/SectionHeader';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/toast';
import { useDebouncedValue } from '../../components/useDebouncedValue';
import { useSearchRunnersQuery } from '../../data/api/friends';
import { useCurrentUser } from '../../data/useCurrentUser';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles } from '../../theme';

const MAX_QUERY_LENGTH = 100;

function RunnerRow({ item, isGroupStart }) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  return (
    <>
      {isGroupStart ? <SectionHeader title={t(`friends.groups.${item.relationship}`)} /> : null}
      <Card style={[styles.row, isGroupStart && styles.firstRow]}>
        <RunnerLink runner={item.runner} style={styles.link} />
        <FriendActions {...item} style={styles.actions} />
      </Card>
    </>
  );
}

function NoFriends() {
  const { t } = useTranslation('community');
  const { displayName: name } = useCurrentUser();
  const { share } = useServices();

  function handleInvite() {
    share
      .shareText(t('friends.invitation', { name }))
      .catch(() => showToast(t('friends.inviteFailed'), 'error'));
  }

  return (
    <EmptyState
      icon={UserPlus}
      title={t('friends.emptyTitle')}
      message={t('friends.emptyMessage', { name })}
      action={{ title: t('friends.invite'), icon: Share, onPress: handleInvite }}
    />
  );
}

/** Presents a search as a list of one page. */
function toPagedQuery(searchQuery) {
  const { currentData } = searchQuery;
  return { ...searchQuery, currentData: currentData && { pages: [currentData] } };
}

/** Requests and friends under a search field, whose matches replace them. */
export function FriendList({ friendQuery, header }) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const isSearching = query !== '' && searchText !== '';
  const searchQuery = useSearchRunnersQuery({ query }, { skip: !isSearching });

  const friends = friendQuery.currentData?.pages.flatMap(page => page.items) ?? [];

  function renderRow({ item, index }) {
    const isGroupStart = !isSearching && item.relationship !== friends[index - 1]?.relationship;
    return <RunnerRow item={item} isGroupStart={isGroupStart} />;
  }

  return (
    <PagedList
      query={isSearching ? toPagedQuery(searchQuery) : friendQuery}
      keyExtractor={item => item.runner.id}
      renderItem={renderRow}
      header={
        <>
          {header}
          <TextField
            isLabelHidden
            icon={Search}
            label={t('friends.search')}
            placeholder={t('friends.search')}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            maxLength={MAX_QUERY_LENGTH}
            value={searchText}
            onChangeText={setSearchText}
            trailing={
              searchText ? (
                <IconButton
                  isPlain
                  icon={X}
                  label={t('friends.clearSearch')}
                  onPress={() => setSearchText('')}
                  style={styles.clearButton}
                />
              ) : null
            }
          />
        </>
      }
      empty={
        isSearching ? (
          <EmptyState
            icon={Search}
            title={t('friends.noMatchTitle')}
            message={t('friends.noMatchMessage')}
          />
        ) : (
          <NoFriends />
        )
      }
    />
  );
}

const useStyles = createThemedStyles(({ isLargeText, spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  firstRow: { marginTop: spacing.md },
  // The actions keep their size beside the name, and fill the line once they wrap under it.
  link: { flexGrow: 1000, flexBasis: isLargeText ? '100%' : 140 },
  actions: { flexGrow: 1, maxWidth: '100%' },
  clearButton: { marginRight: -spacing.md },
}));
