import { readSuccessBody, signUp } from "../../../test/support/api";
import { addOrgMember, assignTherapist, createOrg, linkOrg } from "../../../test/support/orgs";
import type { Feature } from "../support/features";

export const feature: Feature = {
  /** A clinic whose link has ended. */
  async addRecords({ server, owner, child }) {
    const admin = await signUp(server);
    const org = await createOrg(admin);
    const therapist = await addOrgMember(server, admin, org.id);
    await linkOrg(owner, child.id, org);
    await assignTherapist(admin, org.id, therapist.id, child.id);
    await readSuccessBody(owner.delete(`/children/${child.id}/org-links/${org.id}`));
  },
};
