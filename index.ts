import "@expo/metro-runtime";

import { createDeviceServices } from "@/device-services";
import { registerApp } from "@/register-app";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built.");
}

registerApp(createDeviceServices(apiUrl));
