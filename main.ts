import "@expo/metro-runtime";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { openSettings } from "expo-linking";
import { readBuildSettings } from "@/services/device/phone/build-settings";
import { phoneCamera } from "@/services/device/phone/camera";
import { phoneCompass } from "@/services/device/phone/compass";
import { startCrashlytics } from "@/services/device/phone/crashlytics";
import { PhoneDatePicker } from "@/services/device/phone/date-picker";
import { createPhoneGoogleSignIn } from "@/services/device/phone/google-sign-in";
import { createPhoneLocation } from "@/services/device/phone/location";
import { createPhoneMapDevices } from "@/services/device/phone/map-devices";
import { createPhoneNetwork } from "@/services/device/phone/network";
import { phonePhotoFiles } from "@/services/device/phone/photo-files";
import { phonePhotoLibrary } from "@/services/device/phone/photo-library";
import { createPhonePushChannel } from "@/services/device/phone/push-channel";
import { phoneSecureStorage } from "@/services/device/phone/secure-storage";
import { phoneSharing } from "@/services/device/phone/sharing";
import { phoneTextRecognizer } from "@/services/device/phone/text-recognizer";
import { mount } from "./mount";

const settings = readBuildSettings();
const ioDevices = {
  storage: AsyncStorage,
  secureStorage: phoneSecureStorage,
  photoFiles: phonePhotoFiles,
  network: createPhoneNetwork(settings.apiUrl),
};

mount({
  ...ioDevices,
  push: createPhonePushChannel(ioDevices),
  location: createPhoneLocation(),
  compass: phoneCompass,
  ...createPhoneMapDevices(settings.mapboxToken),
  camera: phoneCamera,
  photoLibrary: phonePhotoLibrary,
  textRecognizer: phoneTextRecognizer,
  DatePicker: PhoneDatePicker,
  sharing: phoneSharing,
  googleSignIn: settings.googleClientIds ? createPhoneGoogleSignIn(settings.googleClientIds) : null,
  crashReporter: settings.hasCrashlytics ? startCrashlytics() : null,
  openSettings,
});
