export type EquipmentKind = 'pan' | 'board' | 'bowl' | 'appliance';

interface Equipment {
  kind: EquipmentKind;
  shortLabel: string;
}

/** Every item that a step can occupy. Appliances are not washed, so they are not counted. */
export const EQUIPMENT = {
  'large pot': { kind: 'pan', shortLabel: 'Pot' },
  saucepan: { kind: 'pan', shortLabel: 'Saucepan' },
  'second saucepan': { kind: 'pan', shortLabel: 'Saucepan 2' },
  'large skillet': { kind: 'pan', shortLabel: 'Skillet' },
  'second skillet': { kind: 'pan', shortLabel: 'Skillet 2' },
  wok: { kind: 'pan', shortLabel: 'Wok' },
  'grill pan': { kind: 'pan', shortLabel: 'Grill pan' },
  'sheet pan': { kind: 'pan', shortLabel: 'Sheet' },
  'second sheet pan': { kind: 'pan', shortLabel: 'Sheet 2' },
  'baking dish': { kind: 'pan', shortLabel: 'Dish' },
  'cutting board': { kind: 'board', shortLabel: 'Board' },
  'second cutting board': { kind: 'board', shortLabel: 'Board 2' },
  'small bowl': { kind: 'bowl', shortLabel: 'Small bowl' },
  'medium bowl': { kind: 'bowl', shortLabel: 'Bowl' },
  'large bowl': { kind: 'bowl', shortLabel: 'Big bowl' },
  colander: { kind: 'bowl', shortLabel: 'Colander' },
  blender: { kind: 'bowl', shortLabel: 'Blender' },
  oven: { kind: 'appliance', shortLabel: 'Oven' },
  broiler: { kind: 'appliance', shortLabel: 'Broiler' },
  microwave: { kind: 'appliance', shortLabel: 'Microwave' },
  kettle: { kind: 'appliance', shortLabel: 'Kettle' },
  sink: { kind: 'appliance', shortLabel: 'Sink' },
  toaster: { kind: 'appliance', shortLabel: 'Toaster' },
} as const satisfies Record<string, Equipment>;
export type EquipmentName = keyof typeof EQUIPMENT;

/** A newer server may send a `name` that this release lacks. It is shown and is not counted. */
export function getEquipment(name: string): Equipment {
  if (Object.hasOwn(EQUIPMENT, name)) return EQUIPMENT[name as EquipmentName];
  const words = name.replaceAll('-', ' ');
  return { kind: 'appliance', shortLabel: words.charAt(0).toUpperCase() + words.slice(1) };
}

export function isOvenPan(name: string): boolean {
  return /sheet pan|baking dish/.test(name);
}

export interface EquipmentCounts {
  pans: number;
  boards: number;
  bowls: number;
}

/** Counts the distinct items to wash, by kind. */
export function countEquipmentByKind(names: EquipmentName[]): EquipmentCounts {
  const kinds = [...new Set(names)].map((name) => getEquipment(name).kind);
  return {
    pans: kinds.filter((kind) => kind === 'pan').length,
    boards: kinds.filter((kind) => kind === 'board').length,
    bowls: kinds.filter((kind) => kind === 'bowl').length,
  };
}

export function getEquipmentCount({ pans, boards, bowls }: EquipmentCounts): number {
  return pans + boards + bowls;
}
