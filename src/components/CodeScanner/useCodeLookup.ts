import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { resolveScan, type ScanRequest, type ScanResponse } from '../../api';
import { useAdapters, useApiClient } from '../../libs/hooks/useDependencies';
import { canNameProduct, isValidBarcode } from '../../libs/utils/barcodes';

export type LookupState =
  | { status: 'idle' | 'pending' | 'invalid' }
  | { status: 'notFound'; query: string }
  | { status: 'failed'; code: ScanRequest; error: unknown };

export interface CodeLookup {
  state: LookupState;
  lookUpCode: (code: ScanRequest) => void;
  resetLookup: () => void;
}

/** `onMatch` receives a response with a product, a deal or both. It is not called after unmount. */
export function useCodeLookup(
  onMatch: (match: ScanResponse) => void,
): CodeLookup {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { haptics } = useAdapters();
  const [state, setState] = useState<LookupState>({ status: 'idle' });
  const { mutate: requestMatch } = useMutation({
    mutationFn: async (body: ScanRequest) =>
      (await resolveScan({ client, body })).data,
    gcTime: 0,
  });

  function reportFailure(failure: LookupState) {
    haptics.playFeedback('error');
    setState(failure);
  }

  function handleResponse(response: ScanResponse, code: ScanRequest) {
    const { product, deal_id: dealId, upc } = response;
    if (!product && !dealId) {
      const query = code.format === 'qr' ? (upc ?? code.value) : code.value;
      reportFailure({ status: 'notFound', query });
      return;
    }
    if (product) {
      queryClient.setQueryData(['products', product.id], product);
    }
    setState({ status: 'idle' });
    onMatch(response);
  }

  function lookUpCode(code: ScanRequest) {
    if (code.format !== 'qr' && !isValidBarcode(code.value)) {
      reportFailure({ status: 'invalid' });
    } else if (!canNameProduct(code.value)) {
      reportFailure({ status: 'notFound', query: code.value });
    } else {
      haptics.playFeedback('selection');
      setState({ status: 'pending' });
      requestMatch(code, {
        onSuccess: response => handleResponse(response, code),
        onError: error => reportFailure({ status: 'failed', code, error }),
      });
    }
  }

  return { state, lookUpCode, resetLookup: () => setState({ status: 'idle' }) };
}
