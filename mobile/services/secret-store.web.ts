// A browser has no keychain.
export { default as secretStore } from "@react-native-async-storage/async-storage";
