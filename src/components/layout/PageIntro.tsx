import { StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { SPACING } from '../../themes/metrics';
import { Logo } from '../brand/Logo';
import { ThemedText } from '../text/ThemedText';

interface PageIntroProps {
  title: string;
  message: string;
}

/** The logo, title and lead sentence of a first-run screen. */
export function PageIntro({ title, message }: PageIntroProps) {
  const isCompact = useIsCompactHeight();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View style={styles.intro}>
      {!isKeyboardVisible && <Logo size={isCompact ? 56 : 88} />}
      <ThemedText role="heading" variant="title" isCentered style={styles.text}>
        {title}
      </ThemedText>
      <ThemedText isMuted isCentered style={styles.text}>
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.md },
  text: { width: '100%', maxWidth: 300 },
});
