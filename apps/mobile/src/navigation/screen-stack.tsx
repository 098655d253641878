import { useIsWide, usePalette } from "@lambkin/ui";
import {
  DefaultTheme,
  getActionFromState,
  getStateFromPath,
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
  type PathConfigMap,
} from "@react-navigation/native";
import { createNativeStackNavigator, type NativeStackNavigatorProps } from "@react-navigation/native-stack";
import { mapValues } from "es-toolkit";
import type { ComponentType, ReactElement } from "react";
import { Platform } from "react-native";
import { Scene } from "./scene";
import type { ScreenTable } from "./screens";
import { insertSectionRoute } from "./sections";

const Stack = createNativeStackNavigator();

export type StackLayout = NonNullable<NativeStackNavigatorProps["layout"]>;

export interface ScreenStackProps {
  /** The first is the one that all the others go back to. */
  screens: ScreenTable;
  /** The screens inside the one named Tabs. */
  tabs?: ScreenTable;
  layout?: StackLayout;
}

const pathsOf = (screens: ScreenTable): PathConfigMap<ParamListBase> =>
  mapValues(screens, ({ path }) => path);

/** One audience's navigator, with a URL for each screen. */
export function ScreenStack({ screens, tabs, layout }: ScreenStackProps): ReactElement {
  const { page } = usePalette();
  const wide = useIsWide();
  const [first] = Object.keys(screens);
  const paths = {
    ...pathsOf(screens),
    ...(tabs && { Tabs: { screens: pathsOf(tabs) } }),
  } as PathConfigMap<ParamListBase>;
  const linking: LinkingOptions<ParamListBase> = {
    prefixes: ["lambkin://"],
    config: { initialRouteName: first, screens: paths },
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      return state && insertSectionRoute({ ...screens, ...tabs }, state);
    },
    // A link into the running app pushes only its own screen. With more routes it would reset the stack.
    getActionFromState: (state, config) => getActionFromState({ routes: state.routes.slice(-1) }, config),
  };
  const isTop = (name: string): boolean => name === first || (wide && screens[name]?.section !== undefined);

  return (
    <NavigationContainer<ParamListBase>
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
      linking={linking}
      documentTitle={{ formatter: (options) => [options?.title, "Lambkin"].filter(Boolean).join(" · ") }}
    >
      <Stack.Navigator
        layout={layout}
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: page },
          // Otherwise a browser un-lays-out the screen underneath, and its list mounts every row.
          presentation: Platform.OS === "web" ? "transparentModal" : "card",
        }}
        screenLayout={({ route, navigation, children }) => (
          <Scene goBack={isTop(route.name) ? undefined : () => navigation.goBack()}>{children}</Scene>
        )}
      >
        {Object.entries(screens).map(([name, { component, title }]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} options={{ title }} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
