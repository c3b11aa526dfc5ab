export const WEB_RISK_CODE = 'web_risk_match';
export const AI_CODE = 'ai_finding';
