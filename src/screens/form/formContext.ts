import { createContext, useContext } from 'react';
import type { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';

/** What the form lends to its sections and rows. The value is stable, so it causes no renders. */
export interface FormServices {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollToView(view: View): void;
  openFieldMenu(fieldId: string): void;
}

export const FormContext = createContext<FormServices | null>(null);

export function useFormServices(): FormServices {
  const services = useContext(FormContext);
  if (!services) throw new Error('useFormServices requires a FormContext provider');
  return services;
}
