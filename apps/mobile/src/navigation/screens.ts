import type { RouteName } from "@lambkin/contract";
import type { IconName } from "@lambkin/ui";
import { useNavigation, type RouteProp } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

/** Every screen's params. Each feature adds its own, as strings, since in a browser they are the URL. */
export interface ScreenParams {
  Tabs: { screen: string; params?: object } | undefined;
}

export type ScreenName = keyof ScreenParams;
type ParamList = { [Name in ScreenName]: ScreenParams[Name] };

export type Navigator = NativeStackNavigationProp<ParamList>;

export interface ScreenProps<Name extends ScreenName> {
  route: RouteProp<ParamList, Name>;
  navigation: NativeStackNavigationProp<ParamList, Name>;
}

/** A place in the side rail. With `tab` it is in a phone's tab bar too. */
export interface SectionEntry {
  icon: IconName;
  activeIcon: IconName;
  tab?: boolean;
  /** Drawn over the icon, such as an unread count. */
  Marker?: ComponentType;
}

export interface ScreenSpec<Props = never> {
  component: ComponentType<Props>;
  path: string;
  title: string;
  /** The screen exists only for those who may call this route. */
  needs?: RouteName;
  section?: SectionEntry;
}

export type ScreenTable = Record<string, ScreenSpec>;

export function defineScreens<Name extends ScreenName>(screens: {
  [Each in Name]: ScreenSpec<ScreenProps<Each>>;
}): ScreenTable {
  return screens as ScreenTable;
}

/** React Navigation's own, typed with our screens. */
export function useNavigator(): Navigator {
  return useNavigation<Navigator>();
}

/** Goes to one of the tabs from anywhere, closing whatever is pushed over them. */
export function useOpenTab(): <Name extends ScreenName>(screen: Name, params?: ScreenParams[Name]) => void {
  const navigator = useNavigator();
  return (screen, params) => navigator.navigate("Tabs", { screen, params }, { pop: true });
}
