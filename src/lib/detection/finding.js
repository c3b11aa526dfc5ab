/** Returns the finding for the `evidence` that `rule` matched, worded in locale `namespace`. */
export function createFinding(namespace, rule, evidence) {
  const { params, variant, weight = rule.weight } = evidence;
  const key = variant ? `${rule.code}_${variant}` : rule.code;
  return { code: rule.code, weight, messageKey: `${namespace}:${key}`, params };
}

/** Returns the `organization` of a result that concerns `brand`. */
export function describeBrand({ name, domains }) {
  return { name, domain: domains[0] };
}
