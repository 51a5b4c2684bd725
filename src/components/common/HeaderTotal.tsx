import { useWindowSize } from '../../hooks/useWindowSize';
import { AppText } from './AppText';

interface Props {
  text: string;
}

export function HeaderTotal({ text }: Props) {
  const { isNarrow } = useWindowSize();
  return (
    <AppText
      variant={isNarrow ? 'largeTitle' : 'total'}
      color="headerText"
      isNumeric
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.2}
    >
      {text}
    </AppText>
  );
}
