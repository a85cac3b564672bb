/** Also the i18n key of each kind's texts. */
export type AssetKind = 'vehicles' | 'devices' | 'operators';
