import { Text } from './Text';

interface CenteredMessageProps {
  title: string;
  message: string;
}

/** A heading above its explanation. The parent supplies the gap. */
export function CenteredMessage({ title, message }: CenteredMessageProps) {
  return (
    <>
      <Text
        role="heading"
        aria-level={2}
        variant="title"
        weight="bold"
        align="center"
      >
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </>
  );
}
