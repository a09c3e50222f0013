import "@expo/metro-runtime";

import Constants from "expo-constants";
import { registerDevMenuItems } from "expo-dev-client";
import { Platform } from "react-native";

import { createDeviceServices } from "@/device-services";
import { registerApp } from "@/register-app";

import { createBillingMenuItems } from "./billing-menu";
import { createFakeBilling } from "./billing.fake";
import { registerFakeDevMenuItems } from "./controls/dev-menu.fake";
import { previewServices } from "./preview-services";

const isPreview = Platform.OS === "web";

/** The server runs on the computer that serves this bundle, which is not `localhost` to a phone. */
function getApiUrl(): string {
  const bundlerHost = isPreview ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${bundlerHost}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}

const billing = createFakeBilling();
const registerMenuItems = isPreview ? registerFakeDevMenuItems : registerDevMenuItems;
void registerMenuItems(createBillingMenuItems(billing));

registerApp({
  ...createDeviceServices(getApiUrl()),
  ...(isPreview ? previewServices : {}),
  billing,
});
