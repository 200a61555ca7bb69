import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBlockRunnerMutation, useCreateReportMutation } from '../../data/api/friends';
import { formatError } from '../../format/error';
import { createThemedStyles } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Confirmation } from '../Confirmation';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { OptionCard } from '../OptionCard';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { showToast } from '../toast';

const REPORT_REASONS = ['spam', 'harassment', 'inappropriate', 'cheating', 'other'];

function ReportForm({ subject, subjectId, onSent }) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const [reason, setReason] = useState(null);
  const [createReport, { error, isLoading }] = useCreateReportMutation();

  async function handleSend() {
    const result = await createReport({ reportInput: { subject, subjectId, reason } });
    if (!result.error) {
      onSent();
    }
  }

  return (
    <>
      <Text color="textSecondary">{t('report.message')}</Text>
      <View role="radiogroup" aria-label={t('report.reason')} style={styles.reasons}>
        {REPORT_REASONS.map(value => (
          <OptionCard
            key={value}
            title={t(`report.reasons.${value}`)}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </View>
      {error ? <Notice tone="danger" message={formatError(error)} /> : null}
      <Button
        title={t('report.send')}
        isDisabled={!reason}
        isLoading={isLoading}
        onPress={handleSend}
      />
    </>
  );
}

/**
 * Reports a runner, post or comment, or blocks its author. Mount it to open it.
 * @param {object} props
 * @param {'user' | 'post' | 'comment'} props.subject
 * @param {string} props.subjectId
 * @param {import('../../data/generated/schema').Runner} [props.runner] Absent for the author of an
 *   anonymous comment.
 * @param {() => void} props.onClose
 * @param {() => void} [props.onHidden] The subject is hidden from the viewer from now on.
 * @param {import('react').ReactNode} [props.children] Further rows at the start of the menu.
 */
export function ModerationSheet({ subject, subjectId, runner, onClose, onHidden, children }) {
  const { t } = useTranslation('community');
  const [step, setStep] = useState('menu');
  const [blockRunner, blocking] = useBlockRunnerMutation();

  const name = runner?.displayName ?? t('block.anonymousName');
  const titles = {
    menu: t(`report.menuTitles.${subject}`),
    report: t(`report.titles.${subject}`),
    block: t('block.question', { name }),
  };

  async function handleBlock() {
    const userBlockInput = runner ? { userId: runner.id } : { commentId: subjectId };
    const { error } = await blockRunner({ userBlockInput });
    if (!error) {
      onClose();
      onHidden?.();
      showToast(t('block.done', { name }));
    }
  }

  function handleReportSent() {
    onClose();
    if (subject !== 'user') {
      onHidden?.();
    }
    showToast(t('report.sent'));
  }

  return (
    <Sheet isVisible title={titles[step]} onClose={onClose}>
      {step === 'menu' ? (
        <Card isList>
          {children}
          <ListRow icon={Flag} title={titles.report} onPress={() => setStep('report')} />
          <ListRow
            isDestructive
            icon={Ban}
            title={t('block.action', { name })}
            onPress={() => setStep('block')}
          />
        </Card>
      ) : null}
      {step === 'report' ? (
        <ReportForm subject={subject} subjectId={subjectId} onSent={handleReportSent} />
      ) : null}
      {step === 'block' ? (
        <Confirmation
          isDestructive
          message={t('block.message')}
          confirmTitle={t('block.confirm')}
          isLoading={blocking.isLoading}
          error={blocking.error}
          onConfirm={handleBlock}
          onCancel={onClose}
        />
      ) : null}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ reasons: { gap: spacing.sm } }));
