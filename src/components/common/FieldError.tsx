import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

interface Props {
  message: string | null | undefined;
}

export function FieldError({ message }: Props) {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" variant="detail" color="error">
      {message}
    </AppText>
  ) : null;
}
