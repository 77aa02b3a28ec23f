import { QueryClientProvider } from "@tanstack/react-query";
import { reloadAppAsync } from "expo";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { queryClient } from "@/api/query-client";
import { Button, EmptyState, LoadingState } from "@/components/common";
import { ConfirmHost } from "@/components/common/ConfirmHost";
import { CrashGuard } from "@/components/common/CrashGuard";
import { OutcomeHost } from "@/components/common/OutcomeHost";
import { ToastHost } from "@/components/common/ToastHost";
import { RootNavigator } from "@/navigation/RootNavigator";
import { startOnce, useStartupStore } from "@/services/startup";
import { useStyles } from "./App.styles";

function Startup(): ReactElement {
  const { stage, failure } = useStartupStore();
  useEffect(startOnce, []);

  if (failure !== null) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Could not open this phone's storage"
        message={failure}
      >
        <Button label="Try again" onPress={() => void reloadAppAsync()} />
      </EmptyState>
    );
  }
  if (stage === "starting") return <LoadingState label="Opening" />;
  if (stage !== "ready") return <EmptyState icon="information-circle-outline" {...stage} />;
  return <RootNavigator />;
}

export function App(): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="auto" />
        <View role="main" style={styles.app}>
          <KeyboardAvoidingView behavior="padding" style={styles.app}>
            <CrashGuard>
              <Startup />
            </CrashGuard>
            <OutcomeHost />
          </KeyboardAvoidingView>
          <ConfirmHost />
          <ToastHost />
        </View>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
