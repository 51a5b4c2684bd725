import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  type PasscodeHandler,
  usePasscodeEntry,
} from '../../hooks/passcode/usePasscodeEntry';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { type Action, ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { BrandMark } from '../common/BrandMark';
import { HeaderBackdrop } from '../common/HeaderBackdrop';
import { CodeBoxes } from './CodeBoxes';
import { type IconKeyProps, Keypad } from './Keypad';

interface Props {
  title: string;
  message: string;
  onComplete: PasscodeHandler;
  footerAction: Action;
  extraKey?: IconKeyProps;
}

export function PasscodePrompt({
  title,
  message,
  onComplete,
  footerAction,
  extraKey,
}: Props) {
  const { digitCount, isSubmitting, errorMessage, appendDigit, deleteDigit } =
    usePasscodeEntry(onComplete);
  useAnnouncement(title);
  useAnnouncement(errorMessage);

  return (
    <View style={styles.fill}>
      <HeaderBackdrop />
      <SafeAreaView style={styles.fill}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <View style={styles.prompt}>
            <BrandMark size={44} />
            <AppText
              role="heading"
              variant="title"
              color="headerText"
              align="center"
            >
              {title}
            </AppText>
            <AppText color="headerTextSecondary" align="center">
              {message}
            </AppText>
            <CodeBoxes
              digitCount={digitCount}
              hasError={errorMessage !== null}
            />
            <View style={styles.error}>
              {errorMessage !== null && (
                <AppText
                  role="alert"
                  variant="message"
                  color="headerError"
                  align="center"
                >
                  {errorMessage}
                </AppText>
              )}
            </View>
          </View>
          <Keypad
            onDigit={appendDigit}
            onDelete={deleteDigit}
            extraKey={extraKey}
          />
          <ActionButton
            variant="headerText"
            {...footerAction}
            isDisabled={isSubmitting}
          />
        </ScrollView>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 24,
    paddingVertical: 12,
  },
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  // Reserves two lines, so that an error does not move the keypad.
  error: { minHeight: 40 },
});
