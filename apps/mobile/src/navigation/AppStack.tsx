import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useState } from 'react';

import { HomeTabs } from './HomeTabs';
import type { StackRoutes } from './routes';
import type { Arrivals } from './useArrivals';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { BibliographyScreen } from '../screens/bibliography/BibliographyScreen';
import { CiteScreen } from '../screens/cite/CiteScreen';
import { DetailScreen } from '../screens/detail/DetailScreen';
import { PackageScreen } from '../screens/evidence/PackageScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { CaptureListScreen } from '../screens/lists/CaptureListScreen';
import { NewCaptureScreen } from '../screens/newCapture/NewCaptureScreen';
import { CheckQuotationScreen } from '../screens/quotations/CheckQuotationScreen';
import { QuoteScreen } from '../screens/quotations/QuoteScreen';
import { ReceiptScreen } from '../screens/receipt/ReceiptScreen';
import { LooseFilesScreen } from '../screens/settings/LooseFilesScreen';
import { SourceScreen } from '../screens/source/SourceScreen';
import { AddTagScreen } from '../screens/tags/AddTagScreen';
import { RenameTagScreen } from '../screens/tags/RenameTagScreen';
import { CompareScreen } from '../screens/versions/CompareScreen';
import { TimelineScreen } from '../screens/versions/TimelineScreen';
import { useIsDark, usePalette } from '../theme/palette';

const { Navigator, Screen } = createNativeStackNavigator<StackRoutes>();

function useNavigationTheme(): Theme {
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const { brand, ground, panel, ink, rule } = usePalette();
  const colors = { primary: brand, background: ground, card: panel, text: ink, border: rule };
  return { ...base, colors: { ...base.colors, ...colors } };
}

export function AppStack({ arrivals }: Readonly<{ arrivals: Arrivals }>): ReactElement {
  const container = useNavigationContainerRef<StackRoutes>();
  const [ready, setReady] = useState(false);
  const { next, onOpened } = arrivals;
  useEffect(() => {
    if (!ready || !next) return;
    container.dispatch(
      'file' in next
        ? StackActions.push('Import', { file: next.file })
        : StackActions.push('NewCapture', { url: next.text })
    );
    onOpened();
  }, [ready, container, next, onOpened]);

  return (
    <NavigationContainer
      ref={container}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Navigator screenOptions={{ headerShown: false }}>
        <Screen name="Home" component={HomeTabs} />
        <Screen name="NewCapture" component={NewCaptureScreen} />
        <Screen name="CaptureList" component={CaptureListScreen} />
        <Screen name="Detail" component={DetailScreen} />
        <Screen name="Receipt" component={ReceiptScreen} />
        <Screen name="Source" component={SourceScreen} />
        <Screen name="Cite" component={CiteScreen} />
        <Screen name="Bibliography" component={BibliographyScreen} />
        <Screen name="Package" component={PackageScreen} />
        <Screen name="Timeline" component={TimelineScreen} />
        <Screen name="Compare" component={CompareScreen} />
        <Screen name="CheckQuotation" component={CheckQuotationScreen} />
        {/* It rises like a sheet, but is no native modal, which would cover the dialogs. */}
        <Screen name="Quote" component={QuoteScreen} options={{ animation: 'slide_from_bottom' }} />
        <Screen name="Backup" component={BackupScreen} />
        <Screen name="Import" component={ImportScreen} />
        <Screen name="LooseFiles" component={LooseFilesScreen} />
        <Screen name="RenameTag" component={RenameTagScreen} />
        <Screen name="AddTag" component={AddTagScreen} />
      </Navigator>
    </NavigationContainer>
  );
}
