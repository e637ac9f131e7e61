import type House from 'lucide-react-native/icons/house';

/** Any lucide icon. */
export type IconComponent = typeof House;
