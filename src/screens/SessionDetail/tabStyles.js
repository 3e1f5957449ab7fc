import { StyleSheet } from 'react-native';
import { screenContentStyle } from '../../components/Screen';
import { spacing } from '../../styles';

export const tabStyles = StyleSheet.create({
  content: { ...screenContentStyle, gap: spacing.md },
});
