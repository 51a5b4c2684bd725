import { AppText } from './AppText';

interface Props {
  text: string;
}

export function HeaderTotal({ text }: Props) {
  return (
    <AppText
      variant="total"
      color="headerText"
      isNumeric
      maxFontSizeMultiplier={1.2}
    >
      {text}
    </AppText>
  );
}
