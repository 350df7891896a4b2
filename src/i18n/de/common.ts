import type { common as english } from '../en/common';

export const common: typeof english = {
  category: { unclassified: 'Nicht zugeordnet', business: 'Geschäftlich', commute: 'Arbeitsweg', private: 'Privat' },
  status: { recording: 'Aufzeichnung', draft: 'Entwurf', reviewed: 'Geprüft', finalised: 'Abgeschlossen' },
};
