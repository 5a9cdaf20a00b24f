import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { ExportScope } from '../application/exports/exportScope';
import type { OutsideFile } from '../application/imports/chooseFile';
import type { VersionPair } from '../application/versions/compareCaptures';
import type { Tag } from '../domain/capture/capture';
import type { Listing } from '../domain/search/listing';
import type { Passage } from '../domain/search/passage';

export type HomeRoutes = {
  /** A new `visit` clears the search, so that a tag opens on all of its captures. */
  Library: (Pick<Listing, 'tagId' | 'state'> & { visit?: number }) | undefined;
  Tags: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Home: NavigatorScreenParams<HomeRoutes> | undefined;
  NewCapture: { url?: string; startAtOnce?: boolean } | undefined;
  CaptureList: { id: string };
  Detail: {
    id: string;
    /** Opens with the header unfolded. */
    justCaptured?: boolean;
    /** The query of the Library hit that was tapped. */
    search?: string;
    passage?: Passage;
  };
  Receipt: { id: string };
  Source: { id: string };
  Cite: { id: string };
  Bibliography: { scope: ExportScope };
  /** With `comparison`, the report prints the changes between two of its captures. */
  Package: { scope: ExportScope; comparison?: VersionPair };
  Timeline: { url: string };
  /** By default, the other is the capture before it. */
  Compare: { id: string; otherId?: string };
  /** Against one capture, or else all. */
  CheckQuotation: { id?: string } | undefined;
  /** A block to choose words from, or a quotation that was saved. */
  Quote: { id: string; block: number } | { id: string; quotationId: string };
  LooseFiles: undefined;
  Backup: undefined;
  Import: { file: OutsideFile };
  RenameTag: { tag: Tag };
  AddTag: { ids: readonly string[] };
};

export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type HomeProps<Name extends keyof HomeRoutes> = CompositeScreenProps<
  BottomTabScreenProps<HomeRoutes, Name>,
  StackProps<'Home'>
>;
