export { RootNavigator as App } from "@/navigation/RootNavigator";
