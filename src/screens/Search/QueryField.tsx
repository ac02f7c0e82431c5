import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { ScanIconButton } from '../../components/CodeScanner/ScanButtons';
import { SearchField } from '../../components/SearchField';
import { useStores } from '../../libs/hooks/useDependencies';
import { useSearchPlaceholder } from '../../libs/hooks/useSearchPlaceholder';
import type { SearchScreenProps } from './useSearch';

const DEBOUNCE_MS = 200;
const MAX_QUERY_LENGTH = 300;

interface QueryFieldProps {
  /** The query in the route, which the results show. */
  query: string;
  shouldFocus?: boolean;
}

/** Holds the typed text itself, so a keystroke re-renders only this field. */
export function QueryField({ query, shouldFocus }: QueryFieldProps) {
  const placeholder = useSearchPlaceholder();
  const { setParams } = useNavigation<SearchScreenProps['navigation']>();
  const addRecentQuery = useStore(
    useStores().recentSearches,
    state => state.addQuery,
  );
  const inputRef = useRef<TextInput>(null);
  const debounceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const lastSentQuery = useRef(query);
  const [text, setText] = useState(query);

  // A query from elsewhere, such as a recent search or a link, replaces the text.
  useEffect(() => {
    if (query !== lastSentQuery.current) {
      clearTimeout(debounceTimer.current);
      lastSentQuery.current = query;
      setText(query);
    }
  }, [query]);

  useEffect(() => {
    if (shouldFocus) {
      inputRef.current?.focus();
      setParams({ shouldFocus: undefined });
    }
  }, [shouldFocus, setParams]);

  useEffect(() => () => clearTimeout(debounceTimer.current), []);

  const sendQuery = (value: string) => {
    clearTimeout(debounceTimer.current);
    lastSentQuery.current = value.trim();
    setParams({ q: value.trim() || undefined });
  };
  const changeText = (value: string) => {
    setText(value);
    clearTimeout(debounceTimer.current);
    debounceTimer.current = setTimeout(
      () => sendQuery(value),
      value === '' ? 0 : DEBOUNCE_MS,
    );
  };
  const submitText = () => {
    sendQuery(text);
    addRecentQuery(text.trim());
  };

  return (
    <SearchField
      ref={inputRef}
      placeholder={placeholder}
      value={text}
      maxLength={MAX_QUERY_LENGTH}
      trailing={<ScanIconButton />}
      onChangeText={changeText}
      onSubmitEditing={submitText}
    />
  );
}
