import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { SECTIONS } from '../../biodata/model';
import { COLUMN_STYLE } from '../../ui/Screen';
import { FieldMenu } from './FieldMenu';
import { FormContext, type FormServices } from './formContext';
import { FormIntroduction } from './FormIntroduction';
import { FormSection } from './FormSection';
import { UndoNotice, type RemovedField } from './UndoNotice';

export function FormStep(): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const contentRef = useRef<View>(null);
  const [menuFieldId, setMenuFieldId] = useState<string | null>(null);
  const [removedField, setRemovedField] = useState<RemovedField | null>(null);

  const services = useMemo<FormServices>(
    () => ({
      scrollRef,
      openFieldMenu: setMenuFieldId,
      scrollToView(view) {
        if (contentRef.current)
          view.measureLayout(contentRef.current, (_x, y) =>
            scrollRef.current?.scrollTo({ y, animated: false }),
          );
      },
    }),
    [scrollRef],
  );

  return (
    <GestureHandlerRootView>
      <FormContext value={services}>
        <Animated.ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
          <View ref={contentRef} collapsable={false} style={COLUMN_STYLE}>
            <FormIntroduction />
            {SECTIONS.map((section) => (
              <FormSection key={section} section={section} />
            ))}
          </View>
        </Animated.ScrollView>
      </FormContext>
      {removedField && <UndoNotice removedField={removedField} onClose={() => setRemovedField(null)} />}
      {menuFieldId !== null && (
        <FieldMenu fieldId={menuFieldId} onRemoved={setRemovedField} onClose={() => setMenuFieldId(null)} />
      )}
    </GestureHandlerRootView>
  );
}
