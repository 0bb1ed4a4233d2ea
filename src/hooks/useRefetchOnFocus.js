import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Seats fill while a screen waits under others, so it asks again on coming back. */
export const useRefetchOnFocus = ({ refetch }) =>
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
