import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { ScreenContent, ScreenFooter } from '../common/ScreenLayout';
import { StepHeader } from '../common/StepHeader';

interface Props extends PropsWithChildren {
  headline: string;
  onDone(): void;
}

export function ReceiptStep({ headline, onDone, children }: Props) {
  return (
    <>
      <StepHeader title="Receipt" step="receipt" onBack={onDone} />
      <ScreenContent>
        <View style={styles.headline}>
          <IconTile icon={CircleCheck} tone="success" size="medium" />
          <AppText role="heading" variant="title" align="center">
            {headline}
          </AppText>
        </View>
        {children}
      </ScreenContent>
      <ScreenFooter>
        <ActionButton label="Done" onPress={onDone} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: 8 },
});
