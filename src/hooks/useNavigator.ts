import { useNavigation } from '@react-navigation/native';
import type { Navigator } from '../../types';

export const useNavigator = () => useNavigation<Navigator>();
