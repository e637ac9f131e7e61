import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCachedFile } from '../../hooks/useCachedFile';
import type { Material } from '../../services/api/materials';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface Props {
  material: Material;
  onPress: () => void;
}

export function MaterialRow({ material: { title, kind, fileUrl }, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const isSaved = useCachedFile(fileUrl, kind).isSuccess;
  const kindName = t(`materials.kind.${kind}`);
  return (
    <ListRow
      leading={<IconTile icon={kind === 'pdf' ? FileText : ImageIcon} />}
      title={title}
      subtitle={isSaved ? `${kindName} · ${t('materials.saved')}` : kindName}
      onPress={onPress}
    />
  );
}
