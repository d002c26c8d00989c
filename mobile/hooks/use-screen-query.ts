import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

// Screens stay mounted beneath others. These hooks follow the change check only while their screen is visible, and
// refetch stale data when the user returns to it.

export const useScreenQuery = function useScreenQuery(options: Parameters<typeof useQuery>[0]) {
  return useQuery({ ...options, subscribed: useIsFocused() });
} as typeof useQuery;

export const useScreenInfiniteQuery = function useScreenInfiniteQuery(options: Parameters<typeof useInfiniteQuery>[0]) {
  return useInfiniteQuery({ ...options, subscribed: useIsFocused() });
} as typeof useInfiniteQuery;
