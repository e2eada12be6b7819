import type { ComponentType } from 'react';
import type { BusinessType } from '@/services/api/generated';
import {
  barberSchemes,
  pitchSchemes,
  type CoverScheme,
} from '@/theme/cover-colors';
import { PortraitScene } from './barber/PortraitScene';
import { SalonScene } from './barber/SalonScene';
import { ShelfScene } from './barber/ShelfScene';
import { StorefrontScene } from './barber/StorefrontScene';
import { ToolsScene } from './barber/ToolsScene';
import { CornerScene } from './pitch/CornerScene';
import { GoalScene } from './pitch/GoalScene';
import { JerseyScene } from './pitch/JerseyScene';
import { SkylineScene } from './pitch/SkylineScene';
import { TacticsScene } from './pitch/TacticsScene';

export interface CoverDesign {
  Scene: ComponentType<CoverScheme>;
  scheme: CoverScheme;
}

function combineDesigns(
  scenes: CoverDesign['Scene'][],
  schemes: Record<string, CoverScheme>,
): CoverDesign[] {
  return Object.values(schemes).flatMap((scheme) =>
    scenes.map((Scene) => ({ Scene, scheme })),
  );
}

const designsByType: Record<BusinessType, CoverDesign[]> = {
  barber: combineDesigns(
    [SalonScene, StorefrontScene, ToolsScene, PortraitScene, ShelfScene],
    barberSchemes,
  ),
  pitch: combineDesigns(
    [TacticsScene, SkylineScene, GoalScene, CornerScene, JerseyScene],
    pitchSchemes,
  ),
};

/** Designs that stand out from the blue brand gradient. */
export const signInDesigns: Record<BusinessType, CoverDesign> = {
  barber: { Scene: SalonScene, scheme: barberSchemes.rust },
  pitch: { Scene: TacticsScene, scheme: pitchSchemes.day },
};

const HASH_MODULUS = 1_000_003;

function hashText(text: string): number {
  return Array.from(text).reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
}

/** The same `businessId` always gets the same design. */
export function getCoverDesign(
  type: BusinessType,
  businessId: string,
): CoverDesign {
  const designs = designsByType[type];
  return designs[hashText(businessId) % designs.length] as CoverDesign;
}
