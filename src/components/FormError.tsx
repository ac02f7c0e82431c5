import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner } from './Banner';

/** A form's failure that belongs to no field. */
export function FormError({ message }: { message: string | undefined }) {
  useEffect(() => {
    // iOS has no live regions.
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  return message ? (
    <Banner tone="danger" icon="alert-circle-outline" title={message} />
  ) : null;
}
