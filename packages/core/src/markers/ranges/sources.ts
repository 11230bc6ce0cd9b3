/** Who published each default range. "Second-hand" means that it was read in a reprint. */
export const RANGE_SOURCES = {
  northWestLondon: 'North West London Pathology (NHS), test directory',
  abim: 'American Board of Internal Medicine, Laboratory Test Reference Ranges (second-hand)',
  lalPathLabs: 'Dr Lal PathLabs, published sample report (2023)',
  conquest:
    'Conquest Hospital and Eastbourne District General Hospital (NHS), Clinical Biochemistry reference ranges (2011)',
  australasian:
    'Australasian harmonised reference intervals, as tabulated in a 2016 review (PubMed Central PMC4975217, Table 3) (second-hand)',
  ukConsensus:
    'UK consensus reference intervals, as tabulated in a 2016 review (PubMed Central PMC4975217, Table 3) (second-hand)',
  uChicago: 'UChicago Medicine Laboratories, test catalogue',
  kdigo: 'KDIGO 2024 chronic kidney disease guideline (second-hand)',
  exeter: 'Exeter Clinical Laboratory (NHS), test directory',
  rcpa: 'Royal College of Pathologists of Australasia, RCPA Manual: Cystatin C',
  esc2019: '2019 ESC/EAS dyslipidaemia guidelines (second-hand)',
  gribbles:
    "Low-risk target of a 2023 clinical practice guideline, as printed on Gribbles Pathology (Malaysia)'s sample report (second-hand)",
  esc2025: '2025 focused update of the ESC/EAS dyslipidaemia guidelines (second-hand)',
  cma: 'Centrum voor Medische Analyse (Herentals), published sample report (2021)',
  musc: 'Medical University of South Carolina Laboratory Services, test catalogue',
  liverpool: 'Royal Liverpool and Broadgreen University Hospitals NHS Trust, laboratory handbook',
  dorset:
    'University Hospitals Dorset NHS Foundation Trust, Haematology Test Repertoire and Reference Ranges',
  lima: 'Lima Memorial Health System Laboratory, test catalogue',
  easternHealth: 'Eastern Health Pathology (Australia), Test & Collection Guide',
  iom: 'Institute of Medicine, 2011 report on Dietary Reference Intakes for calcium and vitamin D (second-hand)',
  uclh: 'University College London Hospitals NHS Foundation Trust, notice of changes to zinc testing (March 2025)',
  michigan: 'University of Michigan MLabs, test catalogue',
  cornwall: 'Royal Cornwall Hospitals NHS Trust, pathology test directory',
  davis: "Davis's Lab & Diagnostic Tests, Iron Studies",
  labPlus: 'LabPLUS (Auckland City Hospital), Test Guide',
  northBristol: 'North Bristol NHS Trust, Severn Pathology test information',
  birmingham: 'University Hospitals Birmingham NHS, Queen Elizabeth Hospital pathology directory',
  imperial: 'Imperial College Healthcare NHS Trust, pathology directory',
  southTees: 'South Tees Hospitals NHS Foundation Trust, pathology tests',
  leeds: 'Leeds Teaching Hospitals NHS Trust, Test and Tubes Database',
  newcastle: 'Newcastle Hospitals NHS Foundation Trust, laboratory test directory',
  ucsf: 'UCSF Clinical Laboratories, laboratory manual',
  medLabs: 'MedLabs Group, test directory',
  mayo: "Mayo Clinic Laboratories, Antimullerian Hormone, Serum, as reprinted in Billings Clinic's test catalogue (second-hand)",
  peterborough:
    'Peterborough City Hospital Pathology (NHS), Updates to Prostate Specific Antigen ranges',
} as const;
