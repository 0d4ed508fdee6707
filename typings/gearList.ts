export interface GearItem {
  name: string;
  qty: number;
}

export interface GearList {
  id: string;
  name: string;
  items: GearItem[];
}
