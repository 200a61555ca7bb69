import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Footprints from 'lucide-react-native/icons/footprints';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card, HeroCard } from '../../components/Card';
import { HeroFigure } from '../../components/HeroFigure';
import { HeroHeader } from '../../components/HeroHeader';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ConfirmSheet } from '../../components/Sheet';
import { TopBar } from '../../components/TopBar';
import { useOpenScreen } from '../../components/useOpenScreen';
import { selectIsOffline } from '../../data/connectivitySlice';
import { useUploadQueue } from '../../data/useUploads';
import { formatError } from '../../format/error';
import { formatNumber } from '../../format/number';

function UploadNotice({ upload: { id, status, error } }) {
  const { t } = useTranslation('training');
  const isOffline = useSelector(selectIsOffline);
  const queue = useUploadQueue();

  if (status === 'uploading' || (!isOffline && !error)) {
    return <Notice icon={CloudUpload} title={t('waiting.measuring')} />;
  }
  const isRefused = status === 'refused';
  return (
    <Notice
      tone={isRefused ? 'danger' : 'warning'}
      icon={isRefused ? CircleAlert : CloudOff}
      title={t(isRefused ? 'waiting.refused' : 'waiting.keptTitle')}
      message={isRefused ? formatError(error) : t('waiting.keptMessage')}
    >
      {error ? (
        <Button isSmall variant="secondary" title={t('retry')} onPress={() => queue.retry(id)} />
      ) : null}
    </Notice>
  );
}

/**
 * A finished test that is still on the phone.
 * @param {{upload: import('../../recording/upload').Upload}} props
 */
export function WaitingResult({ upload }) {
  const { t } = useTranslation('training');
  const navigation = useNavigation();
  const openScreen = useOpenScreen();
  const queue = useUploadQueue();
  const [isDiscardAsked, setIsDiscardAsked] = useState(false);

  function discardUpload() {
    navigation.goBack();
    queue.discard(upload.id);
  }

  return (
    <Screen
      header={upload.status === 'refused' ? <TopBar isClose /> : null}
      footer={
        upload.status === 'refused' ? (
          <Button
            title={t('result.discard')}
            variant="danger"
            onPress={() => setIsDiscardAsked(true)}
          />
        ) : (
          <Button title={t('done')} variant="secondary" onPress={() => openScreen('Plan')} />
        )
      }
    >
      <HeroCard>
        <HeroHeader title={t(`testNames.${upload.body.type}`)} />
        <HeroFigure
          label={t('waiting.distance')}
          value={formatNumber(upload.figures.distanceM)}
          unit={t('meters')}
        />
      </HeroCard>
      <UploadNotice upload={upload} />
      <Card isList>
        <ListRow
          icon={Footprints}
          title={t('waiting.coolDown.title')}
          subtitle={t('waiting.coolDown.message')}
        />
      </Card>
      <ConfirmSheet
        isDestructive
        isVisible={isDiscardAsked}
        title={t('result.discardSheet.title')}
        message={t('result.discardSheet.message')}
        confirmTitle={t('result.discardSheet.confirm')}
        onConfirm={discardUpload}
        onClose={() => setIsDiscardAsked(false)}
      />
    </Screen>
  );
}
