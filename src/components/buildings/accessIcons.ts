import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import type { IconComponent } from '../../constants/icon';
import type { Schemas } from '../../services/api/types';

export const accessIcons: Record<Schemas['AccessStatus'], IconComponent> = {
  locked_entrance: Lock,
  do_not_return: Ban,
  vacant: SquareDashed,
};
