/** Who runs this deployment, as named in the imprint and the privacy notice. */
export interface Operator {
  name: string;
  address: string;
  email: string;
}

export interface AccountServices {
  operator: Operator;
  appVersion: string;
}
