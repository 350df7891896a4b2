import type { recording as english } from '../en/recording';

export const recording: typeof english = {
  channels: { trips: 'Gespeicherte Fahrten', reminders: 'Erinnerungen', warnings: 'Warnungen zur Aufzeichnung' },
  notifications: {
    service: { title: 'Wegbuch ist bereit', body: 'Deine Fahrten werden automatisch aufgezeichnet.' },
    tripSaved: {
      title: 'Fahrt gespeichert: {{km}} in {{duration}}',
      body: 'Geschäftlich, Arbeitsweg oder privat? Tippe, um sie zu prüfen.',
    },
    freeTripsLow: {
      title_zero: 'Das war deine letzte Gratisfahrt',
      title_one: 'Noch 1 Gratisfahrt',
      title_other: 'Noch {{count}} Gratisfahrten',
      body: 'Mit Premium bleibt dein Fahrtenbuch vollständig.',
    },
    freeLimitReached: {
      title: 'Diese Fahrt wird nicht gespeichert',
      body: 'Deine Gratisfahrten sind aufgebraucht. Hol dir Premium, bevor sie endet, dann bleibt sie erhalten.',
    },
    permissionLost: {
      title: 'Aufzeichnung ist aus',
      body: 'Wegbuch kann deinen Standort nicht mehr nutzen. Tippe, um es wieder zu erlauben.',
    },
    interrupted: {
      title: 'Aufzeichnung wurde unterbrochen',
      body: 'Deine letzte Fahrt ist vielleicht unvollständig. Vergleiche sie mit dem Kilometerstand.',
    },
    imprecise: {
      title: 'Dein Standort ist zu ungenau',
      body: 'Eine Fahrt wurde vorzeitig beendet. Prüfe, ob der genaue Standort aktiv ist.',
    },
    restartNeeded: {
      title: 'Öffne Wegbuch, um weiter aufzuzeichnen',
      body: 'Nach einem Neustart oder Update fehlen Fahrten, bis du die App einmal öffnest.',
    },
    watchdog: {
      title: 'Aufzeichnung läuft vielleicht nicht',
      body: 'Seit Stunden kam kein Standort an. Öffne Wegbuch, damit keine Fahrt fehlt.',
    },
  },
  permissions: {
    title: 'Fahrten, die sich selbst eintragen',
    screenTitle: 'Berechtigungen',
    description: {
      android: 'Vier Einstellungen halten dein Fahrtenbuch vollständig, während das Handy in der Tasche bleibt.',
      ios: 'Drei Einstellungen halten dein Fahrtenbuch vollständig, während das Handy in der Tasche bleibt.',
    },
    preciseLocation: { title: 'Genauer Standort', reason: 'Misst deine Strecke und ihre Kilometer.' },
    backgroundLocation: {
      title: 'Immer erlauben',
      reason: 'Erkennt eine Fahrt an deinem Standort, auch wenn die App geschlossen ist.',
    },
    batteryExemption: { title: 'Akku-Optimierung ignorieren', reason: 'Verhindert, dass Android eine Fahrt pausiert.' },
    notifications: {
      title: 'Mitteilungen',
      reason: 'Meldet gespeicherte Fahrten und wenn die Aufzeichnung stoppt.',
    },
    hints: {
      preciseLocation: 'Öffne in den Einstellungen „Standort“ und aktiviere den genauen Standort.',
      backgroundLocation: 'Öffne in den Einstellungen „Standort“ und wähle „{{choice}}“.',
      batteryExemption: 'Wähle in der Liste aller Apps Wegbuch und „Nicht optimieren“.',
      notifications: 'Erlaube Mitteilungen in den Einstellungen.',
      locationDisabled: 'Schalte den Standort in den Einstellungen deines Handys ein.',
    },
    backgroundChoice: { android: 'Immer zulassen', ios: 'Immer' },
    granted: 'Erlaubt',
    notGranted: 'Noch nicht erlaubt',
    locationDisabled: 'Standort ist ausgeschaltet',
    allow: 'Erlauben',
    openSettings: 'Einstellungen öffnen',
    continueWithoutRecording: 'Ohne Aufzeichnung weiter',
    failed: 'Das ließ sich nicht öffnen. Du kannst es in den Einstellungen deines Handys ändern.',
  },
  banner: {
    title: 'Aufzeichnung ist aus',
    locationDisabled: 'Schalte den Standort deines Handys ein, damit keine Fahrt fehlt.',
    preciseLocation: 'Erlaube den genauen Standort, damit keine Fahrt fehlt.',
    backgroundLocation: 'Erlaube den Standortzugriff „immer“, damit keine Fahrt fehlt.',
    startFailed: 'Dein Handy hat die Ortung nicht gestartet.',
    fix: 'Beheben',
  },
  pill: {
    recording: 'Zeichnet auf',
    on: 'Automatik an',
    off: 'Automatik aus',
    limitReached: 'Pausiert',
    label: '{{status}}, Einstellungen zur Aufzeichnung öffnen',
  },
  live: {
    manual: 'Aufzeichnung',
    detected: 'Fahrt erkannt',
    since: 'Seit {{time}} Uhr',
    waitingForGps: 'Warte auf GPS …',
  },
  button: {
    start: 'Fahrt starten',
    stop: 'Fahrt beenden',
    saved: 'Fahrt gespeichert: {{km}}',
    open: 'Öffnen',
    tooShort: 'Nicht gespeichert: Die Fahrt war kürzer als deine Mindestlänge von {{km}}.',
    permissionMissing: 'Erlaube zuerst den Standort, um eine Fahrt aufzuzeichnen.',
    startFailed: 'Die Fahrt ließ sich nicht starten. Bitte versuche es noch einmal.',
  },
  settings: {
    title: 'Aufzeichnung',
    autoDetect: 'Automatik',
    autoDetectOn: 'Erkennt Abfahrt und Ankunft von selbst.',
    autoDetectOff: 'Du startest jede Fahrt selbst.',
    minimumLength: 'Mindestlänge',
    newTrips: 'Für neue Fahrten',
    vehicle: 'Fahrzeug',
    company: 'Firma',
    status: 'Dieses Handy',
    lastFix: 'Letzter Standort',
    noFix: 'Noch keiner',
    limits: {
      android:
        'Öffne Wegbuch einmal nach einem Neustart, Update oder erzwungenen Beenden, sonst fehlen Fahrten. GPS kann Lücken haben, vergleiche deine Fahrten daher mit dem Kilometerstand.',
      ios: 'Wische Wegbuch im App-Umschalter nicht weg, sonst können Fahrten fehlen, bis du es wieder öffnest. GPS kann Lücken haben, vergleiche deine Fahrten daher mit dem Kilometerstand.',
    },
  },
  route: { label: 'Karte der Strecke', empty: 'Keine Strecke aufgezeichnet' },
};
