import { useWindowShape } from '@/components/ui';
import { useTheme } from '@/theme';

const ROOMY_WIDTH = 360;

/** Whether a button beside the page buttons has to drop its label. */
export const useCramped = () => useWindowShape().width / useTheme().fontScale < ROOMY_WIDTH;
