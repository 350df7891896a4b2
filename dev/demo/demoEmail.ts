export const DEMO_EMAIL = 'demo@wegbuch.example';
