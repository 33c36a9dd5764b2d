export const PRODUCTS = {
  cigarette: { label: "Cigarettes" },
  vape: { label: "Vape" },
  pouch: { label: "Nicotine pouches" },
  snus: { label: "Snus" },
  heated: { label: "Heated tobacco" },
  gum: { label: "Nicotine gum" },
  lozenge: { label: "Lozenges" },
};

export const VAPE_UNITS = {
  puff: { label: "Puffs" },
  pod: { label: "Pods" },
  disposable: { label: "Disposables" },
};

/**
 * What a plan counts in. `heavyUse` is the daily amount that earns full points in the score, `grain` is the smallest
 * change in a limit, and `quickAdds` are the extra one-tap amounts beside Log.
 */
export const UNITS = {
  cigarette: { one: "cigarette", many: "cigarettes", heavyUse: 20, grain: 1, quickAdds: [] },
  pouch: { one: "pouch", many: "pouches", heavyUse: 15, grain: 1, quickAdds: [] },
  snus: { one: "portion", many: "portions", heavyUse: 15, grain: 1, quickAdds: [] },
  heated: { one: "stick", many: "sticks", heavyUse: 20, grain: 1, quickAdds: [] },
  gum: { one: "piece", many: "pieces", heavyUse: 15, grain: 1, quickAdds: [] },
  lozenge: { one: "lozenge", many: "lozenges", heavyUse: 15, grain: 1, quickAdds: [] },
  puff: { one: "puff", many: "puffs", heavyUse: 300, grain: 1, quickAdds: [5, 10] },
  pod: { one: "pod", many: "pods", heavyUse: 1.5, grain: 0.25, quickAdds: [0.25] },
  disposable: { one: "disposable", many: "disposables", heavyUse: 1, grain: 0.25, quickAdds: [0.25] },
};

export const countingUnit = ({ productType, vapeUnit }) => (productType === "vape" ? vapeUnit : productType);
