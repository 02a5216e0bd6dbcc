import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../ui/theme';
import { BiodataScope } from '../shared/BiodataScope';
import { EDITOR_TABS } from '../shared/paths';
import { EditorPanes } from './EditorPanes';
import { EditorScreen } from './EditorScreen';

/** In a browser, a tab that was left would otherwise stay in the focus order. */
function TabScene({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.scene, !useIsFocused() && styles.hidden]}>{children}</View>;
}

/** The system's Back returns through the tabs that were visited. */
export function EditorLayout(): ReactElement {
  const backgroundColor = useColors().background;
  return (
    <BiodataScope>
      <Tabs
        backBehavior="history"
        tabBar={() => null}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor } }}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        layout={({ state, children }) => {
          const tab = EDITOR_TABS[state.index] ?? 'form';
          return (
            <EditorScreen tab={tab}>
              <EditorPanes tab={tab}>{children}</EditorPanes>
            </EditorScreen>
          );
        }}
      >
        {EDITOR_TABS.map((tab) => (
          <Tabs.Screen key={tab} name={tab} />
        ))}
      </Tabs>
    </BiodataScope>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { visibility: 'hidden' },
});
