import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/toast';
import { getAppStore } from './data/store';
import { i18n } from './i18n';
import { ServicesProvider } from './services/ServicesContext';
import { ThemeProvider } from './theme';

/** @param {{services: import('./services/ServicesContext').Services}} props */
export function AppProviders({ services, children }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <StoreProvider store={getAppStore(services).store}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                <ErrorBoundary>{children}</ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </I18nextProvider>
          </StoreProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
