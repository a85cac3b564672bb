import { useState, type PropsWithChildren } from 'react';

const libraryMock = jest.requireActual('react-native-reanimated/mock');

/** The library's mock, with the exports that it lacks. */
export const fakeReanimated = {
  ...libraryMock,
  // The library's mock returns a new object on each render, which reruns dependent effects.
  useSharedValue: (initialValue: unknown) => useState(libraryMock.useSharedValue(initialValue))[0],
  useReducedMotion: () => false,
  LayoutAnimationConfig: ({ children }: PropsWithChildren) => children,
};
