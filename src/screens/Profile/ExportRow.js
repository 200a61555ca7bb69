import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { showErrorToast } from '../../components/toast';
import { useExportAccountFileMutation } from '../../data/api/accountExport';

export function ExportRow() {
  const { t } = useTranslation('settings');
  const [exportAccountFile, { isLoading }] = useExportAccountFileMutation();
  return (
    <ListRow
      icon={Download}
      title={t('export.title')}
      subtitle={t(isLoading ? 'export.preparing' : 'export.subtitle')}
      isDisabled={isLoading}
      onPress={() => exportAccountFile().unwrap().catch(showErrorToast)}
    />
  );
}
