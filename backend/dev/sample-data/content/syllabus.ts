import type { Subject } from '../../../src/common/enums.js';
import { cellBiology } from './biology/cell-biology.js';
import { ecology } from './biology/ecology.js';
import { genetics } from './biology/genetics.js';
import { humanPhysiology } from './biology/human-physiology.js';
import { molecularBiology } from './biology/molecular-biology.js';
import { plantPhysiology } from './biology/plant-physiology.js';
import { chemicalBonding } from './chemistry/chemical-bonding.js';
import { chemicalKinetics } from './chemistry/chemical-kinetics.js';
import { coordinationCompounds } from './chemistry/coordination-compounds.js';
import { electrochemistry } from './chemistry/electrochemistry.js';
import { equilibrium } from './chemistry/equilibrium.js';
import { moleConcept } from './chemistry/mole-concept.js';
import { organicChemistry } from './chemistry/organic-chemistry.js';
import { differentialCalculus } from './mathematics/differential-calculus.js';
import { geometry } from './mathematics/geometry.js';
import { integralCalculus } from './mathematics/integral-calculus.js';
import { matrices } from './mathematics/matrices.js';
import { probability } from './mathematics/probability.js';
import { quadratics } from './mathematics/quadratics.js';
import { sequences } from './mathematics/sequences.js';
import { currentElectricity } from './physics/current-electricity.js';
import { electrostatics } from './physics/electrostatics.js';
import { kinematics } from './physics/kinematics.js';
import { lawsOfMotion } from './physics/laws-of-motion.js';
import { modernPhysics } from './physics/modern-physics.js';
import { optics } from './physics/optics.js';
import { rotationalMotion } from './physics/rotational-motion.js';
import { thermodynamics } from './physics/thermodynamics.js';
import type { SampleTopic } from './template.js';

export const SYLLABUS: Record<Subject, SampleTopic[]> = {
  Physics: [
    currentElectricity,
    electrostatics,
    kinematics,
    lawsOfMotion,
    modernPhysics,
    optics,
    rotationalMotion,
    thermodynamics,
  ],
  Chemistry: [
    chemicalBonding,
    chemicalKinetics,
    coordinationCompounds,
    electrochemistry,
    equilibrium,
    moleConcept,
    organicChemistry,
  ],
  Mathematics: [
    differentialCalculus,
    geometry,
    integralCalculus,
    matrices,
    probability,
    quadratics,
    sequences,
  ],
  Biology: [cellBiology, ecology, genetics, humanPhysiology, molecularBiology, plantPhysiology],
};
