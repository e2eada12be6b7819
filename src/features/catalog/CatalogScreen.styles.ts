import { FAB_CLEARANCE } from '@/components/Fab';
import { createStyleHook } from '@/theme/create-style-hook';

export const useStyles = createStyleHook(() => ({
  content: { paddingBottom: FAB_CLEARANCE },
}));
