import Scissors from 'lucide-react-native/icons/scissors';
import Timer from 'lucide-react-native/icons/timer';

export const SERVICE_ICONS = { barber: Scissors, pitch: Timer };
