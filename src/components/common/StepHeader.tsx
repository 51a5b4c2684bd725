import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { Fragment, useContext } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook, useThemeName } from '../../hooks/useTheme';
import { IsBehindLockContext } from '../session/IsBehindLockContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  step: (typeof STEPS)[number];
  onBack(): void;
}

const STEPS = ['form', 'review', 'receipt'] as const;

export function StepHeader({ title, step, onBack }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const themeName = useThemeName();
  const isFocused = useIsFocused();
  const isBehindLock = useContext(IsBehindLockContext);
  const stepIndex = STEPS.indexOf(step);
  useAnnouncement(title);

  return (
    <View style={[styles.header, { paddingTop: insets.top + 6 }]}>
      {themeName === 'light' && isFocused && !isBehindLock && (
        <StatusBar barStyle="dark-content" />
      )}
      <View style={styles.titleRow}>
        <IconButton
          icon={step === 'receipt' ? X : ChevronLeft}
          label={step === 'receipt' ? 'Close receipt' : 'Back'}
          color="highlightText"
          onPress={onBack}
        />
        <AppText
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      <View style={styles.steps}>
        {STEPS.map((name, index) => (
          <Fragment key={name}>
            {index > 0 && <View style={styles.connector} />}
            <View
              style={[styles.dot, index <= stepIndex && styles.reachedDot]}
            />
          </Fragment>
        ))}
        <AppText variant="small" color="textMuted" style={styles.stepLabel}>
          Step {stepIndex + 1} of {STEPS.length}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  header: { paddingBottom: 10, backgroundColor: palette.card },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  title: { flex: 1 },
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 24,
  },
  dot: {
    width: 11,
    height: 11,
    borderRadius: 6,
    backgroundColor: palette.divider,
  },
  reachedDot: { backgroundColor: palette.accent },
  connector: { width: 28, height: 2, backgroundColor: palette.divider },
  stepLabel: { marginLeft: 8 },
}));
