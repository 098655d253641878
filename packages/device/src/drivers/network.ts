import { addNetworkStateListener } from "expo-network";
import type { Network } from "../network";

export const network: Network = {
  onChange(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected !== false));
    return () => subscription.remove();
  },
};
